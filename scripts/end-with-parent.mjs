// Preloaded into long-running programs. A parent that is killed outright cannot pass the signal
// on, and a server left behind would keep its port and its database locked.
const parent = process.ppid

const watch = setInterval(() => {
	if (process.ppid === parent) return
	clearInterval(watch)
	process.kill(process.pid, 'SIGTERM')
}, 250).unref()

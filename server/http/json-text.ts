// A reply that the database has already written as JSON, sent without being parsed.

export class JsonText {
	constructor(readonly text: string) {}
}

/** Stands for the value that `text` holds. Tests check it against the route's schema like any reply. */
export const alreadyJson = <Reply>(text: string): Reply => new JsonText(text) as Reply

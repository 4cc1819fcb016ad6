import { randomUUID } from 'node:crypto'
import { imageOf, pdfOf } from '@pet-journal/server/media/testing/uploads'
import { newMarket } from '@pet-journal/server/reservations/testing/sales'
import { describeApi, ok } from '@pet-journal/server/testing/harness'
import { expect, test } from 'vitest'
import { queueUpload } from '../media/stored'
import { openConversation } from '../sales'
import { openPhone } from '../testing/phone'
import { retrySending, threadLines } from '../thread'

describeApi('messages and sales on the device', (api) => {
	async function talking() {
		const market = await newMarket(api)
		const phone = await openPhone(await api.listen(), market.buyer.email)
		const conversationId = (await openConversation(phone.account, market.slug)).id
		const lines = () =>
			threadLines({
				conversationId,
				userId: market.buyer.id,
				messages: phone.list('messages', conversationId),
				queue: phone.queue(),
				offline: !!phone.account.sync.state.get().trouble,
				uploads: phone.account.sync.uploads.get(),
			}).reverse()
		return {
			...market,
			phone,
			conversationId,
			lines,
			url: `/conversations/${conversationId}`,
			shown: () => lines().map(({ message, delivery }) => `${message.text || 'photo'} ${delivery}`),
			send: (content) =>
				phone.write('sendMessage', { id: randomUUID(), conversationId, ...content }),
			async sendPhoto() {
				const file = { title: null, mime: 'image/png', bytes: await imageOf().png().toBuffer() }
				const id = randomUUID()
				await queueUpload(phone.account, { id, conversationId, kind: 'photo' }, file)
				await this.send({ photoKey: id })
			},
			async settle() {
				await phone.sync()
				await phone.account.sync.sendUploads()
			},
		}
	}

	test('a photo and the text after it wait offline, outlast a restart and arrive in order', async () => {
		const chat = await talking()
		const { phone, breeder, url, shown } = chat
		phone.link.online = false
		await chat.sendPhoto()
		await chat.send({ text: 'Our garden' })
		expect(shown()).toEqual(['photo sending', 'Our garden sending'])
		await phone.restart()
		await chat.settle()
		expect(shown()).toEqual(['photo notSent', 'Our garden notSent'])

		phone.link.online = true
		await chat.settle()
		expect(shown()).toEqual(['photo sent', 'Our garden sent'])
		await ok(breeder.delete(`${url}/unread`))
		await phone.sync()
		expect(shown()).toEqual(['photo read', 'Our garden read'])
	})

	test('what a block refuses stays in the thread, and goes once it is lifted', async () => {
		const chat = await talking()
		const { phone, breeder, url, shown, lines } = chat
		await chat.send({ text: 'Hello' })
		await chat.sendPhoto()
		await ok(breeder.patch(url, { blocked: true }))
		await chat.settle()
		expect(shown()).toEqual(['Hello notSent', 'photo notSent'])
		await expect(retrySending(phone.account, lines()[0])).rejects.toThrow('not taking messages')

		await ok(breeder.patch(url, { blocked: false }))
		await phone.sync()
		for (const line of lines()) await retrySending(phone.account, line)
		await chat.settle()
		expect(shown()).toEqual(['Hello sent', 'photo sent'])
		expect(phone.queue()).toEqual({ waiting: [], refused: [] })
	})

	test('a message that arrives after reading offline stays unread', async () => {
		const { phone, breeder, url, conversationId } = await talking()
		const { sentAt } = await ok(breeder.post(`${url}/messages`, { text: 'One' }))
		await phone.sync()
		await phone.write('readMessages', { conversationId, upTo: sentAt })
		expect(phone.get('conversations', conversationId).unread).toBe(0)
		await ok(breeder.post(`${url}/messages`, { text: 'Two' }))
		await phone.sync()
		expect(phone.get('conversations', conversationId).unread).toBe(1)
	})

	test('a sale made offline waits for its document, and is taken back if the buyer has cancelled', async () => {
		const { breeder, buyer, petId, siblingId, reserve } = await newMarket(api)
		const [kept, cancelled] = [await reserve(), await reserve(buyer, siblingId)]
		const phone = await openPhone(await api.listen(), breeder.email)
		const contract = { id: randomUUID(), petId, kind: 'document' }
		await queueUpload(phone.account, contract, {
			title: 'Contract',
			mime: 'application/pdf',
			bytes: pdfOf(),
		})
		for (const [{ id }, mediaIds] of [
			[cancelled, []],
			[kept, [contract.id]],
		]) {
			await phone.write('editReservation', { id, patch: { status: 'accepted' } })
			await phone.write('sellPet', { id, mediaIds, entryIds: [] })
		}
		const sold = () => [petId, siblingId].map((id) => phone.get('pets', id).readOnly)
		expect(sold()).toEqual([true, true])

		await ok(buyer.patch(`/reservations/${cancelled.id}`, { status: 'cancelled' }))
		await phone.sync()
		await phone.account.sync.sendUploads()
		expect(sold()).toEqual([true, false])
		expect((await buyer.refresh()).changed.media).toMatchObject([{ title: 'Contract' }])
	})
})

import type { Rest } from './rest'

/** For `newPerson`: an account with one dog. */
export const withLuna = { seed: (api: Rest) => api.post('/pets', { name: 'Luna', species: 'dog' }) }

/** The account's pets as the server has them. */
export const petsOf = async (api: Rest) => (await api.get('/pets')).items

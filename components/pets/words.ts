export * from '@/lib/pet-words'

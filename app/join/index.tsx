export { JoinScreen as default } from '@/components/groups/JoinScreen'

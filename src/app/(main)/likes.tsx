export { LikesScreen as default } from '@/components/likes/LikesScreen';

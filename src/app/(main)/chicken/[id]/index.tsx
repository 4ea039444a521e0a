export { ChickenDetailScreen as default } from '@/components/chicken-detail/ChickenDetailScreen';

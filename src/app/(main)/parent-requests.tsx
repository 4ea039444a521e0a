export { ParentRequestsScreen as default } from '@/components/parents/ParentRequestsScreen';

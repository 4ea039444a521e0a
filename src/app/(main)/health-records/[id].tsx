export { EditHealthRecordScreen as default } from '@/components/health/EditHealthRecordScreen';

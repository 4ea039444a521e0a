export { NewHealthRecordScreen as default } from '@/components/health/NewHealthRecordScreen';

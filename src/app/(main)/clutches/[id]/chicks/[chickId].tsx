export { EditChickScreen as default } from '@/components/chicks/EditChickScreen';

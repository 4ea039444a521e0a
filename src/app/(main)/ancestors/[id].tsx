export { EditAncestorScreen as default } from '@/components/parents/EditAncestorScreen';

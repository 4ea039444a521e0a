export { IdentifierScreen as default } from '@/components/settings/IdentifierScreen';

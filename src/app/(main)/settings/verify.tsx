export { VerifyIdentifierScreen as default } from '@/components/settings/VerifyIdentifierScreen';

export { PairingCheckScreen as default } from '@/components/pairing/PairingCheckScreen';

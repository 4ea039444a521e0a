export { AncestorsScreen as default } from '@/components/parents/AncestorsScreen';

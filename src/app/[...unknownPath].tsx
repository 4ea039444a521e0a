// A catch-all route and not +not-found, which expo-router renders outside the root layout and its providers.
export { NotFoundScreen as default } from '@/components/shell/NotFoundScreen';

export { MyChickensScreen as default } from '@/components/my-chickens/MyChickensScreen';

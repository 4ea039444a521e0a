export { ViewingProposalScreen as default } from '@/components/viewings/ViewingProposalScreen';

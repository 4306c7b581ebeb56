export { InviteLinkScreen as default } from '../components/auth/InviteLinkScreen';

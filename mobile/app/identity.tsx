export { IdentityScreen as default } from '@/components/identity/IdentityScreen';

export { SosButton } from './SosButton';

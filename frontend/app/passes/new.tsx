export { NewPassScreen as default } from '../../components/passes/NewPassScreen';

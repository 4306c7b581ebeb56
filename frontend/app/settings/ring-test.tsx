export { RingTestScreen as default } from '../../components/ringTest/RingTestScreen';

export { DndScreen as default } from '../../components/settings/DndScreen';

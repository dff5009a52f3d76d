export { ShiftScreen as default } from '../../screens/shift/shift-screen';

export { JustDriveScreen as default } from '../../screens/just-drive/just-drive-screen';

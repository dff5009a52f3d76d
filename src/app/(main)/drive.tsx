export { DriveScreen as default } from '../../screens/drive/drive-screen';

export { NotFoundScreen as default } from '../screens/launch/not-found-screen';

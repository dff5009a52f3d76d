export { FirstLaunchScreen as default } from '../screens/safety/first-launch-screen';

export { LearningScreen as default } from '../../screens/learning/learning-screen';

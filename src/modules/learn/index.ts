export { ArticleScreen } from './screens/ArticleScreen';
export { LearnScreen } from './screens/LearnScreen';

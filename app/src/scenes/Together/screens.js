import TogetherPreview from './TogetherPreview';
import TogetherReview from './TogetherReview';

export default {
  TogetherPreview: { component: TogetherPreview, path: 'together', tab: 'Cases', fullScreen: true },
  TogetherReview: { component: TogetherReview, path: 'together/:entryId', tab: 'Cases', fullScreen: true },
};

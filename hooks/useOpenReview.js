import { useNavigation } from '@react-navigation/native';

import { useReviewStore } from '../stores/reviewStore';

/** Opens the review of a reading or, with none, a field to type in. */
export function useOpenReview() {
  const navigation = useNavigation();
  return (reading = null) => {
    useReviewStore.setState({ reading });
    navigation.navigate('LabelReview');
  };
}

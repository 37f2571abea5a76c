import { ScrollView } from 'react-native';
import { useBottomInset } from './Screen';

const SCREEN_MARGIN = 16;
const CARD_GAP = 12;

/** The `contentContainerStyle` of every scrolling screen body. */
export function useContentStyle() {
  const bottomInset = useBottomInset();
  return {
    flexGrow: 1,
    gap: CARD_GAP,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: CARD_GAP / 2,
    paddingBottom: SCREEN_MARGIN + bottomInset,
  };
}

/** A scrolling screen body with the standard margins and the gap between cards. */
export function ScrollContent(props) {
  return <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={useContentStyle()} {...props} />;
}

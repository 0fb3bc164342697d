import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '../../components/Icon';
import { useColors } from '../../theme/ThemeContext';
import { corner, space, tint } from '../../theme/tokens';

const DELETE_DISTANCE = 120;

interface Props {
  onDelete: () => void;
  /** A swipe that ends over a button must not press it, so the content is told of one. */
  children: (swiping: boolean) => ReactNode;
}

export function SwipeToDelete({ onDelete, children }: Props): ReactElement {
  const backgroundColor = tint(useColors().down);
  const [swiping, setSwiping] = useState(false);
  return (
    <Swipeable
      rightThreshold={DELETE_DISTANCE}
      containerStyle={styles.container}
      onSwipeableOpenStartDrag={() => setSwiping(true)}
      onSwipeableClose={() => setSwiping(false)}
      onSwipeableOpen={onDelete}
      renderRightActions={() => (
        <View style={[styles.behind, swiping && { backgroundColor }]}>
          {swiping && <Icon name="trash" color="down" size={24} />}
        </View>
      )}
    >
      {children(swiping)}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'visible' },
  behind: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    padding: space.xl,
    borderRadius: corner.card,
  },
});

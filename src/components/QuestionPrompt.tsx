import { type ReactElement, useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, StyleSheet, useWindowDimensions } from 'react-native';

import { spacing } from '../theme';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';

interface QuestionPromptProps {
  icon: IconName;
  prompt: string;
  hint: string;
}

const ENTRANCE_DURATION_MS = 180;
const ENTRANCE_OFFSET = 16;

/** Below this window height, the icon is omitted to keep the question visible above the keyboard. */
const MIN_HEIGHT_FOR_ICON = 760;

async function playEntrance(translateX: Animated.Value): Promise<void> {
  if (await AccessibilityInfo.isReduceMotionEnabled()) return;
  translateX.setValue(ENTRANCE_OFFSET);
  Animated.timing(translateX, {
    toValue: 0,
    duration: ENTRANCE_DURATION_MS,
    useNativeDriver: true,
  }).start();
}

export function QuestionPrompt({ icon, prompt, hint }: QuestionPromptProps): ReactElement {
  const { height } = useWindowDimensions();
  const [translateX] = useState(() => new Animated.Value(0));

  useEffect(() => {
    void playEntrance(translateX);
  }, [translateX]);

  return (
    <Animated.View style={[styles.prompt, { transform: [{ translateX }] }]}>
      {height >= MIN_HEIGHT_FOR_ICON && <IconCircle icon={icon} size={52} />}
      <AppText role="heading" variant="question" isCentered>
        {prompt}
      </AppText>
      <AppText variant="detail" isCentered>
        {hint}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  prompt: { alignItems: 'center', gap: spacing.sm },
});

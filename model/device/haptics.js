import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';

export const tapHaptic = () => impactAsync(ImpactFeedbackStyle.Light);

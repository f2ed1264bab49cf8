import { create } from 'zustand';

/** `screen` is the name of the screen that the open feedback sheet is about, or null while it is closed. */
export const useFeedbackSheet = create(() => ({ screen: null }));

export const openFeedback = (screen) => useFeedbackSheet.setState({ screen });

export const closeFeedback = () => useFeedbackSheet.setState({ screen: null });

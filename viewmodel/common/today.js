import { create } from 'zustand';
import { dateOf } from '../../model/basics/dates.js';
import { onDiaryReset } from './diary.js';

const onToday = () => ({ today: dateOf(new Date()), homeDate: dateOf(new Date()) });

const useDates = create(onToday);

export const useToday = () => useDates((dates) => dates.today);

export const presentDate = () => useDates.getState().today;

export const useHomeDate = () => useDates((dates) => dates.homeDate);

export const showOnHome = (homeDate) => useDates.setState({ homeDate });

/** Home moves to the new day after midnight or a journey. A logger that was begun keeps its date. */
export const noticeNewDay = () => {
  if (dateOf(new Date()) !== useDates.getState().today) useDates.setState(onToday());
};

onDiaryReset(() => useDates.setState(onToday()));

import { lightFormat } from 'date-fns/lightFormat';
import { create } from 'zustand';
import { dateOf } from '../../model/basics/dates.js';
import { onDiaryReset } from './diary.js';

const presentHour = () => lightFormat(new Date(), 'HH:00');

const onToday = () => ({ today: dateOf(new Date()), homeDate: dateOf(new Date()), hour: presentHour() });

const useDates = create(onToday);

export const useToday = () => useDates((dates) => dates.today);

export const useHourOn = (date) => useDates(({ today, hour }) => (date === today ? hour : null));

export const presentDate = () => useDates.getState().today;

export const useHomeDate = () => useDates((dates) => dates.homeDate);

export const showOnHome = (homeDate) => useDates.setState({ homeDate });

/** Home moves to the new day after midnight or a journey. A logger that was begun keeps its date. */
export const noticeNewDay = () => {
  useDates.setState(dateOf(new Date()) === presentDate() ? { hour: presentHour() } : onToday());
};

onDiaryReset(() => useDates.setState(onToday()));

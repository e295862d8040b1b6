import type {Area} from '../types/api';
import type {IconName} from './Icon';

/** The label and icon of each focus area, in the API's order. */
export const FOCUS_AREAS: Record<Area, {label: string; icon: IconName}> = {
  awareness: {label: 'Awareness', icon: 'eye-outline'},
  spending: {label: 'Spending', icon: 'shopping-outline'},
  saving: {label: 'Saving', icon: 'piggy-bank-outline'},
  debt: {label: 'Debt', icon: 'scale-balance'},
  investing: {label: 'Investing', icon: 'sprout-outline'},
  mindset: {label: 'Mindset', icon: 'head-heart-outline'},
};

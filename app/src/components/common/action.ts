import type { IconName } from '../../constants/icons';

/** A button that a component lays out itself. */
export interface Action {
  label: string;
  icon?: IconName;
  onPress(): void;
}

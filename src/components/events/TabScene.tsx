export { PausedWhileHidden as TabScene } from '@/components/ui/PausedWhileHidden';

import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
  startTransition,
  useContext,
  useLayoutEffect,
  useState,
} from 'react';

interface ToastPlacement {
  edge: 'top' | 'bottom';
  /** The distance from the safe area's edge. */
  offset: number;
}

/** Clears a screen's footer and its floating button. */
const DEFAULT_PLACEMENT: ToastPlacement = { edge: 'bottom', offset: 88 };

const ActivePlacementContext = createContext(DEFAULT_PLACEMENT);
const SetPlacementsContext = createContext<Dispatch<SetStateAction<ToastPlacement[]>>>(() => {});

export function ToastPlacementProvider({ children }: PropsWithChildren): ReactElement {
  const [placements, setPlacements] = useState<ToastPlacement[]>([]);
  // The top edge is requested by a sheet, which covers whatever requested the bottom edge.
  const activePlacement =
    placements.find(({ edge }) => edge === 'top') ?? placements.at(-1) ?? DEFAULT_PLACEMENT;
  return (
    <SetPlacementsContext value={setPlacements}>
      <ActivePlacementContext value={activePlacement}>{children}</ActivePlacementContext>
    </SetPlacementsContext>
  );
}

export function useActiveToastPlacement(): ToastPlacement {
  return useContext(ActivePlacementContext);
}

/** Moves toasts clear of the calling component for as long as it is mounted. */
export function useToastPlacement(edge: ToastPlacement['edge'], offset: number): void {
  const setPlacements = useContext(SetPlacementsContext);
  // A transition from a layout effect renders together with a new toast, and delays no sheet.
  useLayoutEffect(() => {
    const placement = { edge, offset };
    startTransition(() => setPlacements((placements) => [...placements, placement]));
    return () =>
      startTransition(() =>
        setPlacements((placements) => placements.filter((other) => other !== placement)),
      );
  }, [edge, offset, setPlacements]);
}

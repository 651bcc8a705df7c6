import { router, useFocusEffect, type Href } from "expo-router";
import { useCallback } from "react";

/** Goes back to that screen, but never from under another that the user has opened meanwhile. */
export function useLeaveTo(href: Href | null): void {
  useFocusEffect(
    useCallback(() => {
      if (href) router.dismissTo(href);
    }, [href]),
  );
}

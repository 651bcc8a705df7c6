// The theme comes first: routes make their style sheets as soon as they load.
import "@dictation/app/ui/theme";
import "expo-router/entry";

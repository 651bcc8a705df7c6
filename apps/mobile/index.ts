// The theme comes first: routes make their style sheets as soon as they load.
import "@dictation/app/ui/theme";
import "expo-router/entry";
// Imported outside React too, so that in development an edit below it restarts the app. A hot
// reload would open the storage a second time beside the first.
import "@dictation/app/state/session/launch";

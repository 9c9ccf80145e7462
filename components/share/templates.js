import ArcCard from './ArcCard'
import HorizonCard from './HorizonCard'
import PrintCard from './PrintCard'

// Each takes the `card`, a `photo` that fills its parent or is null, and `isStory`. A story keeps
// its top and its foot clear, where the apps that show it put their own controls.
export const TEMPLATES = { horizon: HorizonCard, arc: ArcCard, print: PrintCard }

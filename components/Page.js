import { ScrollView } from 'react-native'

import usePageProps from '../hooks/usePageProps'

/** A screen's scrolling content. A long list uses FlatList with `usePageProps` instead. */
export default function Page(props) {
  return <ScrollView {...usePageProps()} {...props} />
}

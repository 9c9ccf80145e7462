import { useScrollToTop } from '@react-navigation/native'
import { useEffect, useRef, useState } from 'react'
import { RefreshControl, ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import useRefresh from '../../hooks/useRefresh'

// The header's own margin. Past it, content would run into the status bar.
const CLEAR_SCROLL_PX = 8

/** Today's page, which runs up under the status bar. A new place or date starts at its top. */
export default function SkyScroll({ place, date, children }) {
  const insets = useSafeAreaInsets()
  const refresh = useRefresh([place])
  const [isScrolled, setIsScrolled] = useState(false)
  const page = useRef(null)

  useScrollToTop(page)
  useEffect(() => {
    page.current.scrollTo({ y: 0, animated: false })
  }, [place.id, date])

  return (
    <View className='flex-1 bg-ground'>
      <ScrollView
        ref={page}
        showsVerticalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > CLEAR_SCROLL_PX)}
        // iOS would otherwise draw the spinner behind the sky.
        refreshControl={
          <RefreshControl {...refresh} progressViewOffset={insets.top} style={{ zIndex: 1 }} />
        }
      >
        {children}
      </ScrollView>
      {isScrolled && (
        <View className='absolute inset-x-0 top-0 z-10 bg-ground' style={{ height: insets.top }} />
      )}
    </View>
  )
}

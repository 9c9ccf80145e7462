import BigFigure from './BigFigure'
import DateHeadline from './DateHeadline'
import Headline from './Headline'
import useFormat from '../../hooks/useFormat'
import { headline } from '../../utils/text/sunText'
import { dateAt } from '../../utils/time/zones'

/** The countdown to the next change of light, where there is one to count to. */
export default function NowHeadline({ place, now }) {
  const format = useFormat()
  const { title, target, detail } = headline(place, now, format)
  if (!target) return <DateHeadline place={place} date={dateAt(now, place.timezone)} />

  return (
    <Headline label={title} detail={detail}>
      <BigFigure text={format.duration(target - now)} />
    </Headline>
  )
}

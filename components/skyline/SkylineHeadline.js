import useFormat from '../../hooks/useFormat'
import { meetingText, momentText } from '../../utils/skyline/text'
import Text from '../Text'
import BigFigure from '../today/BigFigure'
import Headline from '../today/Headline'

/** Reads out the meeting of sun and skyline or, during a drag, the moment under the finger. */
export default function SkylineHeadline({ site, meeting, scrubbedAt }) {
  const format = useFormat()
  const { label, time, words, detail } = scrubbedAt
    ? momentText(site, scrubbedAt, format)
    : meetingText(site, meeting, format)

  return (
    <Headline label={label} detail={detail}>
      {time ? (
        <BigFigure text={time} />
      ) : (
        <Text variant='figure' className='text-center'>
          {words}
        </Text>
      )}
    </Headline>
  )
}

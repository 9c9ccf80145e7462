import useFormat from '../../hooks/useFormat'
import { scoreText, spokenScoreText } from '../../utils/text/skyText'
import Tag from '../Tag'
import skyLook from './skyLook'

/** "82 Great" */
export default function ScoreTag({ sky }) {
  const format = useFormat()

  return (
    <Tag
      {...skyLook(sky)}
      label={scoreText(sky, format)}
      accessible
      role='img'
      aria-label={spokenScoreText(sky, format)}
    />
  )
}

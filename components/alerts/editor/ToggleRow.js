import ListRow from '../../ListRow'
import Toggle from '../../Toggle'

export default function ToggleRow({ isOn, onChange, ...row }) {
  return (
    <ListRow {...row}>
      <Toggle label={row.label} isOn={isOn} onChange={onChange} />
    </ListRow>
  )
}

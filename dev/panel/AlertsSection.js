import { useEffect, useState } from 'react'

import ListRow from '../../components/ListRow'
import RowGroup from '../../components/RowGroup'
import useAlertInputs from '../../hooks/useAlertInputs'
import useFormat from '../../hooks/useFormat'
import { scheduleAlerts } from '../../jobs/alerts'
import { FAIR_40, GREAT_80, HIDDEN_68 } from '../../test/fixtures/skies'
import { readAlertId } from '../../utils/alerts/alertId'
import { dateAt } from '../../utils/time/zones'

const CORRECTIONS = { '80 Great': GREAT_80, '40 Fair': FAIR_40, '68 under low cloud': HIDDEN_68 }

async function listHeld(system, icon) {
  return (await system.list()).map(({ id, signature }) => {
    const [title, body] = JSON.parse(signature) ?? [id]
    return { id, icon, title, body, at: readAlertId(id).at }
  })
}

async function readSchedule(services) {
  await scheduleAlerts(services)
  const notifications = await listHeld(services.notifications, 'notifications')
  const alarms = await listHeld(services.alarms, 'alarm')
  return [...notifications, ...alarms].sort((a, b) => a.at - b.at)
}

/** Scripted corrections, and the notifications and alarms as the system lists them. */
export default function AlertsSection({ services }) {
  const format = useFormat()
  const inputs = useAlertInputs()
  const [schedule, setSchedule] = useState([])
  const [isListing, setIsListing] = useState(false)
  const when = (at) =>
    `${format.date(dateAt(at, inputs.deviceZone), 'short')} ${format.time(at, inputs.deviceZone)}`

  useEffect(() => {
    readSchedule(services).then(setSchedule)
  }, [services, inputs])

  return (
    <RowGroup title='Alerts' note='A correction reaches the places that have an alert on.'>
      {Object.entries(CORRECTIONS).map(([name, conditions]) => (
        <ListRow
          key={name}
          label={`Correct every score to ${name}`}
          onPress={() => services.push.correctTo(conditions)}
        />
      ))}
      <ListRow
        label={isListing ? 'Hide what is scheduled' : 'Show what is scheduled'}
        value={String(schedule.length)}
        onPress={() => setIsListing(!isListing)}
      />
      {isListing &&
        schedule.map(({ id, icon, at, title, body }) => (
          <ListRow key={id} icon={icon} label={`${when(at)}\n${title}`} detail={body} />
        ))}
    </RowGroup>
  )
}

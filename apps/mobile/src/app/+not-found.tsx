import { NotFoundScreen } from '@/components/NotFoundScreen'

export default function NotFoundRoute() {
  return (
    <NotFoundScreen title="Nothing here" message="This link doesn’t lead anywhere in Subweld." />
  )
}

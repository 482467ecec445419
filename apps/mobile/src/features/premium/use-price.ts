import { useEffect, useState } from 'react'
import { useServices } from '@/stores/stores-context'

type Price = { status: 'loading' } | { status: 'unavailable' } | { status: 'loaded'; text: string }

export function usePrice(): { price: Price; reloadPrice(): void } {
  const { billing } = useServices()
  const [price, setPrice] = useState<Price>({ status: 'loading' })

  useEffect(() => {
    if (price.status !== 'loading') return
    billing.getPrice().then(
      (text) => setPrice({ status: 'loaded', text }),
      () => setPrice({ status: 'unavailable' }),
    )
  }, [billing, price.status])

  return { price, reloadPrice: () => setPrice({ status: 'loading' }) }
}

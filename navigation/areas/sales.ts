import { BookCallScreen } from '@/app/calendar/BookCallScreen';
import { CalendarScreen } from '@/app/calendar/CalendarScreen';
import { MoveSalesCallScreen } from '@/app/calendar/MoveSalesCallScreen';
import { SalesCallScreen } from '@/app/calendar/SalesCallScreen';
import { NewPaymentLinkScreen } from '@/app/payments/NewPaymentLinkScreen';
import { PaymentLinkScreen } from '@/app/payments/PaymentLinkScreen';
import { PaymentListScreen } from '@/app/payments/PaymentListScreen';
import { PaymentsAccountScreen } from '@/app/payments/PaymentsAccountScreen';
import { SendPaymentLinkScreen } from '@/app/payments/SendPaymentLinkScreen';
import { NewReviewRequestScreen } from '@/app/reviews/NewReviewRequestScreen';
import { ReviewLinkScreen } from '@/app/reviews/ReviewLinkScreen';
import { ReviewListScreen } from '@/app/reviews/ReviewListScreen';
import { ReviewRequestScreen } from '@/app/reviews/ReviewRequestScreen';

import type { NavigationArea } from '../area';

export const salesNavigation = {
  lists: { calendar: CalendarScreen, payments: PaymentListScreen, reviews: ReviewListScreen },
  screens: {
    BookCall: { component: BookCallScreen },
    SalesCallDetail: { component: SalesCallScreen },
    MoveSalesCall: { component: MoveSalesCallScreen },
    NewPaymentLink: { component: NewPaymentLinkScreen },
    PaymentLinkDetail: { component: PaymentLinkScreen },
    SendPaymentLink: { component: SendPaymentLinkScreen },
    PaymentsAccount: { component: PaymentsAccountScreen },
    NewReviewRequest: { component: NewReviewRequestScreen },
    ReviewRequestDetail: { component: ReviewRequestScreen },
    ReviewLinkSettings: { component: ReviewLinkScreen },
  },
} satisfies NavigationArea;

- id: check-before-payment
  order: 1
  area: awareness
  reverse: false
  text: I check what is in my account before a bill or a large payment goes out.

- id: pause-before-buying
  order: 2
  area: spending
  reverse: false
  text: I give myself time to think when I’m tempted to buy something unplanned.

- id: set-some-aside
  order: 3
  area: saving
  reverse: false
  text: When money comes in, however irregularly, I set some aside, even a little.

- id: track-due-dates
  order: 4
  area: debt
  reverse: false
  text: I keep track of when my bills, and any repayments, are due.

- id: think-about-later-life
  order: 5
  area: investing
  reverse: false
  text: I make time to think about what I will live on later in life.

- id: speak-as-a-friend
  order: 6
  area: mindset
  reverse: false
  text: When I think about my money choices, I’m as fair to myself as I would be to a friend.

- id: look-at-balance
  order: 7
  area: awareness
  reverse: false
  text: I check my balance, whether or not I expect to like it.

- id: buy-to-change-mood
  order: 8
  area: spending
  reverse: true
  text: I buy things to change my mood when I’m tired, bored or stressed.

- id: prepare-for-occasional-costs
  order: 9
  area: saving
  reverse: false
  text: I prepare for occasional costs, such as gifts or repairs, before they arrive.

- id: check-total-cost
  order: 10
  area: debt
  reverse: false
  text: Before I agree to pay for something, I check what it will cost me in total.

- id: look-up-money-words
  order: 11
  area: investing
  reverse: false
  text: When I come across a money word I’m unsure of, I find out what it means.

- id: compare-with-others
  order: 12
  area: mindset
  reverse: true
  text: I measure myself against how well other people seem to be doing with money.

- id: put-off-opening-messages
  order: 13
  area: awareness
  reverse: true
  text: I put off opening letters or messages about money.

- id: review-what-is-worth-it
  order: 14
  area: spending
  reverse: false
  text: I ask myself whether the things I pay for are still worth it to me.

- id: recall-saving-purpose
  order: 15
  area: saving
  reverse: false
  text: I remind myself what I want to put money aside for.

- id: put-off-bills
  order: 16
  area: debt
  reverse: true
  text: I put off dealing with a bill or a repayment until someone chases me.

- id: ask-what-could-go-wrong
  order: 17
  area: investing
  reverse: false
  text: When I hear of a way to grow money, I think about what could go wrong as well as right.

- id: credit-small-steps
  order: 18
  area: mindset
  reverse: false
  text: I give myself credit for the small things I get done with money.

- id: read-recent-payments
  order: 19
  area: awareness
  reverse: false
  text: I read through my recent payments to make sure I recognise them.

- id: decide-in-company
  order: 20
  area: spending
  reverse: false
  text: When I’m with other people, I make up my own mind about what to spend.

- id: saving-can-wait
  order: 21
  area: saving
  reverse: true
  text: I tell myself that saving can wait until life settles down.

- id: weigh-existing-commitments
  order: 22
  area: debt
  reverse: false
  text: When I consider a new cost, I think about what I have already agreed to pay.

- id: put-off-long-term-learning
  order: 23
  area: investing
  reverse: true
  text: I put off learning about long-term money matters, such as retirement.

- id: put-into-words
  order: 24
  area: mindset
  reverse: false
  text: When money is on my mind, I talk it over with someone or write it down.

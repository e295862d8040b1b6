- id: start-here
  order: 1
  title: Start here
  is_groundwork: true

- id: how-we-think-about-money
  order: 2
  title: How we think about money
  is_groundwork: true

- id: seeing-clearly
  order: 3
  title: Seeing clearly
  is_groundwork: false

- id: spending-on-purpose
  order: 4
  title: Spending on purpose
  is_groundwork: false

- id: setting-something-aside
  order: 5
  title: Setting something aside
  is_groundwork: false

- id: borrowing-and-owing
  order: 6
  title: Borrowing and owing
  is_groundwork: false

- id: taking-the-long-view
  order: 7
  title: Taking the long view
  is_groundwork: false

- id: a-steadier-mind
  order: 8
  title: A steadier mind
  is_groundwork: false
